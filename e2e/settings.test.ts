import { getCalls, pressButton } from "./support/actions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();

describe("acceptance checks", () => {
  it("App icon", async () => {
    const page = await openApp();
    await pressButton(page, "Settings");
    await page.getByRole("radio", { name: /^Icon 5,/ }).click();
    await page.getByRole("radio", { name: /^Icon 5,/, checked: true }).waitFor();
    expect((await getCalls(page)).appIconIds).toEqual([5]);
  });
});

it("keeps a setting across a restart", async () => {
  const page = await openApp();
  const overlaySwitch = page.getByRole("switch", { name: "Show letters over Braille" });
  await pressButton(page, "Settings");
  await overlaySwitch.uncheck();
  await page.reload();
  await pressButton(page, "Settings");
  expect(await overlaySwitch.isChecked()).toBe(false);
});
