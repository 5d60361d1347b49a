import { fireEvent, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { readSymbols } from "@/braille/readSymbols";
import { createReading } from "@/dev/testing/createReading";
import { createTestServices } from "@/dev/testing/createTestServices";
import { advanceTime } from "@/dev/testing/renderApp";
import { renderWithProviders } from "@/dev/testing/renderWithProviders";
import { renderImage } from "@/recognition/imaging/renderImage";

import { PageCanvas } from "./PageCanvas";
import { PageViewer } from "./PageViewer";

let initialViewport;

function getViewport() {
  return screen.UNSAFE_getByType(PageCanvas).props.viewport.get();
}

async function performAction(actionName) {
  fireEvent(screen.getByRole("img"), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(500);
}

beforeEach(async () => {
  const { services } = await createTestServices();
  const { cells } = createReading("⠁".repeat(20));
  const image = renderImage(services.skia, { width: 1200, height: 1600 }, () => {});
  jest.useFakeTimers();
  await renderWithProviders(
    <PageViewer width={400} height={300} image={image} cells={cells} lines={readSymbols(cells)} />,
    services,
  );
  initialViewport = { ...getViewport() };
});

afterEach(() => jest.useRealTimers());

it("zooms on a pinch", async () => {
  const [pinch] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();

  fireGestureHandler(pinch, [
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale: 2 },
  ]);
  await advanceTime(100);

  expect(getViewport().scale).toBeCloseTo(2 * initialViewport.scale);
});

it("zooms through an accessibility action", async () => {
  await performAction("zoomIn");

  expect(getViewport().scale).toBeGreaterThan(initialViewport.scale);
});

it("pans by half the view through an accessibility action", async () => {
  await performAction("panDown");

  expect(getViewport().y).toBeCloseTo(initialViewport.y - 150);
});
