import { getButton, getCalls, updateScenario, waitForText } from "./support/actions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();

describe("acceptance checks", () => {
  it("Auto capture", async () => {
    const page = await openApp({ query: "stall=model" });
    await updateScenario(page, { camera: "hello" });
    await waitForText(page, "Reading your page");
    await updateScenario(page, { stalls: [] });
    await getButton(page, "Copy").waitFor();
    expect(await page.getByText("Hello", { exact: true }).isVisible()).toBe(true);
  });

  it("Permission denied", async () => {
    const page = await openApp({ query: "permission=denied" });
    await waitForText(page, /^Interline needs the camera/);
    expect(await getButton(page, /^(Open Settings|Import photo)$/).count()).toBe(2);
  });
});

it("does not capture a page that keeps moving", async () => {
  const page = await openApp({ query: "camera=hello&shake=1" });
  await waitForText(page, "Hold steady");
  await page.waitForTimeout(3000);
  expect((await getCalls(page)).hapticEvents).not.toContain("captured");
});
