"""One page for each condition that recognition has to handle."""

from dataclasses import replace

from training.rendering.layout import JUMBO_SPACING, Spacing
from training.rendering.lighting import Light
from training.rendering.page import A4_SHEET, Page
from training.rendering.relief import DotProfile
from training.rendering.scene import Scene
from training.rendering.sheet import Sheet
from training.rendering.surfaces import render_cloth, render_laminate
from training.rendering.text import encode_text

SAMPLE_TEXT = """A day at the farm

  We left home at 8 and got
there before the rain. I fed
12 hens and a very loud goat.
The farmer let me brush her
old grey horse.
  After lunch we picked some
apples. Can we go back in
June? I hope so!"""
NOTE_TEXT = "The quick brown fox\njumps over 2 lazy dogs.\nWhere did it go next?\nNobody knows!"
VERSO_TEXT = """This is the other side of
the sheet, and none of it
belongs in the text that
the reader gives back.
It has one more line."""
WIDE_LINES = (
    "Wide paper holds up to 42 cells on a line",
    "and a page of it has room for 25 lines.",
    "Every cell has to be found and read, from",
    "the first one at the top left corner to",
    "the very last one down at the far right.",
)
CONTRACTED_BRAILLE = "⠠⠮⠀⠡⠝⠀⠺⠢⠞⠀⠞⠕⠀⠮⠀⠃⠊⠛⠀⠏⠜⠅⠀⠾\n⠁⠀⠅⠊⠞⠑⠀⠯⠀⠏⠇⠁⠽⠫⠀⠛⠁⠍⠑⠎\n⠥⠝⠞⠊⠇⠀⠇⠁⠞⠑⠀⠔⠀⠮⠀⠍⠕⠗⠝⠬⠲"
# Arithmetic in the Nemeth code.
NOT_GRADE_1_BRAILLE = "⠷⠢⠬⠔⠾⠌⠶⠀⠨⠅⠀⠝\n⠷⠔⠢⠤⠢⠾⠌⠔⠀⠨⠅⠀⠞⠑⠝\n⠷⠶⠶⠬⠶⠾⠌⠶⠀⠨⠅⠀⠁⠝⠎⠺⠑⠗"

PLAIN_SCENE = Scene(render_table=render_laminate, noise_level=0.7)


def create_note(sheet: Sheet = A4_SHEET, scene: Scene = PLAIN_SCENE) -> Page:
    return Page(NOTE_TEXT, sheet=sheet, scene=scene)


def create_lit_note(*lights: Light) -> Page:
    return create_note(replace(A4_SHEET, lights=lights))


def create_text_page(text: str | None) -> Page:
    return Page(text, scene=PLAIN_SCENE)


LIGHT_PAGES = {
    "light-right": create_lit_note(Light(90)),
    "light-bottom": create_lit_note(Light(180)),
    "light-left": create_lit_note(Light(270)),
    "light-soft": create_lit_note(Light(140, 55, softness=0.6, intensity=0.35)),
    "light-hard": create_lit_note(Light(310, 10, softness=0.06, intensity=2)),
    "light-two-lamps": create_lit_note(Light(40), Light(160, 45, intensity=0.4)),
    "light-dim": create_note(scene=replace(PLAIN_SCENE, exposure=0.35, noise_level=1.8)),
    "phone-shadow": create_note(
        Sheet(width=180, height=80), replace(PLAIN_SCENE, shadow_depth=0.55)
    ),
}
POSE_PAGES = {
    **{
        f"rotated-{degrees}": create_note(scene=replace(PLAIN_SCENE, rotation_degrees=degrees))
        for degrees in (30, 90, 180, 270)
    },
    "perspective": create_note(scene=replace(PLAIN_SCENE, perspective=(0.08, -0.16))),
    "curled": Page(SAMPLE_TEXT, scene=replace(PLAIN_SCENE, curl_mm=9)),
    "creased": create_note(Sheet(width=180, height=80, crease_count=8)),
    "overflow": Page(
        SAMPLE_TEXT,
        origin=(40, 100),
        sheet=Sheet(width=260, height=340),
        scene=replace(PLAIN_SCENE, zoom=1.4, rotation_degrees=-9),
    ),
    "close-up": Page(
        "Good work",
        origin=(10, 28),
        sheet=Sheet(width=80, height=62),
        scene=replace(PLAIN_SCENE, photo_size=(1600, 1200), zoom=1.15),
    ),
    "card": Page(
        "Happy\nbirthday!",
        origin=(12, 18),
        sheet=Sheet(width=86, height=54),
        scene=replace(PLAIN_SCENE, render_table=render_cloth, table_rgb=(60, 80, 110)),
    ),
    "wide-paper": Page(
        "\n".join(WIDE_LINES * 5),
        origin=(18, 14),
        sheet=Sheet(width=292, height=279),
        scene=replace(PLAIN_SCENE, photo_size=(2048, 1536), zoom=0.94),
    ),
}
PAPER_PAGES = {
    "slate": replace(
        create_note(replace(A4_SHEET, dot_profile=DotProfile(variation=0.2, tear_rate=0.3))),
        text=SAMPLE_TEXT,
        is_slate_written=True,
    ),
    "perkins": replace(
        create_note(replace(A4_SHEET, dot_profile=DotProfile(radius=0.72, height=0.5))),
        spacing=Spacing(2.3, 6.1, 10.1),
    ),
    "embosser": create_note(replace(A4_SHEET, dot_profile=DotProfile(height=0.35, flatness=3.4))),
    "jumbo": replace(
        create_note(Sheet(width=292, height=279, dot_profile=DotProfile(radius=1, height=0.6))),
        spacing=JUMBO_SPACING,
    ),
    "worn": create_note(
        replace(
            A4_SHEET, dot_profile=DotProfile(height=0.2, flatness=3, variation=0.2), speck_count=80
        )
    ),
    "manila": create_note(scene=replace(PLAIN_SCENE, paper_rgb=(214, 182, 128))),
    "coloured": create_note(scene=replace(PLAIN_SCENE, paper_rgb=(110, 160, 215))),
    "interpoint": replace(create_note(), verso_text=VERSO_TEXT),
    "interpoint-light-bottom": replace(create_lit_note(Light(190)), verso_text=VERSO_TEXT),
    "interpoint-light-left": replace(create_lit_note(Light(265)), verso_text=VERSO_TEXT),
    "pen-marks": create_note(Sheet(width=180, height=80, pen_stroke_count=25)),
    "print": replace(create_note(replace(A4_SHEET, print_line_count=20)), origin=(18, 230)),
    "binder-holes": create_note(scene=replace(PLAIN_SCENE, has_binder_holes=True)),
}
CONTENT_PAGES = {
    "sample": Page(SAMPLE_TEXT, scene=Scene(photo_size=(1800, 2400), zoom=0.84)),
    "hello": create_text_page("Hello"),
    "twelve": create_text_page("12"),
    "one-word": create_text_page("cat"),
    "upper-dots-only": create_text_page("a b c"),
    "leading-dot-6": create_text_page("A cab\nBad face"),
    "wide-gaps": create_text_page("red       blue        green\nup                 down"),
    "double-spaced": create_text_page("one fish\n\ntwo birds\n\nthree cats"),
    "indents": create_text_page("      My list\n  eggs and milk\nbread\n    jam"),
    "cross-outs": replace(
        create_text_page("I like ??? green tea\nand ?? toast."),
        braille=encode_text("I like ⠿⠿⠿ green tea\nand ⠿⠿ toast."),
    ),
    "blank": create_text_page(""),
    "print-only": replace(
        create_note(replace(A4_SHEET, print_line_count=40, pen_stroke_count=30)), text=""
    ),
}
WARNING_PAGES = {
    "verso-only": replace(create_text_page(None), verso_text=NOTE_TEXT, warnings=("mirrored",)),
    "mirror-written": replace(
        create_text_page(None),
        braille=encode_text(NOTE_TEXT),
        is_mirror_written=True,
        warnings=("mirrored",),
    ),
    "contracted": replace(
        create_text_page(None), braille=CONTRACTED_BRAILLE, warnings=("contracted",)
    ),
    "not-grade1": replace(
        create_text_page(None), braille=NOT_GRADE_1_BRAILLE, warnings=("notGrade1",)
    ),
}
SCENARIO_PAGES = LIGHT_PAGES | POSE_PAGES | PAPER_PAGES | CONTENT_PAGES | WARNING_PAGES
