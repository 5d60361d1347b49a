import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const cellLabelSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number(), z.int().min(0).max(63)])
  .transform(([centerX, centerY, width, height, dots]) => ({
    centerX,
    centerY,
    width,
    height,
    dots,
  }));

const cornerSchema = z.tuple([z.number(), z.number()]);

/** A photo's label has only the keys that are known for it. Lengths are in pixels of the photo. */
const pageLabelSchema = z.object({
  cells: z.array(cellLabelSchema).optional(),
  braille: z.string().optional(),
  /** Null for a page that has no Grade 1 reading, and is expected to give a warning. */
  text: z.string().nullish(),
  corners: z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]).nullish(),
  warnings: z.array(z.string()).optional(),
});

export type CellLabel = z.output<typeof cellLabelSchema>;
export type PageLabel = z.output<typeof pageLabelSchema>;

export interface LabelledPhoto {
  /** The directory's name and the file's, such as "books/003". */
  name: string;
  photoPath: string;
  label: PageLabel;
}

/** Lists each NAME.jpg of `directory` with the label in its NAME.json. */
export function listLabelledPhotos(directory: string): LabelledPhoto[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".jpg"))
    .sort()
    .map((fileName) => {
      const stem = path.basename(fileName, ".jpg");
      return {
        name: `${path.basename(directory)}/${stem}`,
        photoPath: path.join(directory, fileName),
        label: readLabel(path.join(directory, `${stem}.json`)),
      };
    });
}

function readLabel(labelPath: string): PageLabel {
  const { data, error } = pageLabelSchema.safeParse(JSON.parse(readFileSync(labelPath, "utf8")));
  if (error) throw new Error(`Invalid label in ${labelPath}:\n${z.prettifyError(error)}`);
  return data;
}
