import { createI18n } from "@/i18n/createI18n";

import { pressButton, updateScenario, waitForSheet, waitForText } from "./support/actions";
import { saveOpenScan } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();
const { t } = createI18n("en");

it("requests nothing from another host during a whole visit", async () => {
  const requestedUrls = [];
  const page = await openApp({}, (newPage) => {
    newPage.context().on("request", (request) => requestedUrls.push(request.url()));
    newPage.on("websocket", (socket) => requestedUrls.push(socket.url()));
  });

  await updateScenario(page, { camera: "hello" });
  await saveOpenScan(page, t, "Essay 1");
  await pressButton(page, "Copy");
  await pressButton(page, "Speak");
  await pressButton(page, "Export");
  await pressButton(await waitForSheet(page, "Export"), /^Text,/);
  await pressButton(page, "Report incorrect Braille");
  await pressButton(await waitForSheet(page, "Report incorrect Braille"), "Send");
  await pressButton(page, "Back");
  await pressButton(page, "Library");
  await waitForText(page, "Essay 1");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await waitForText(page, "About");

  // Blob and data URLs have no host.
  const requestedHosts = new Set(requestedUrls.map((url) => new URL(url).host).filter(Boolean));
  expect([...requestedHosts]).toEqual([new URL(page.url()).host]);
});
