import { withDisposal } from "./withDisposal";

it("disposes a tracked object after the callback returns", () => {
  const object = { dispose: jest.fn() };
  const callCountInside = withDisposal((track) => track(object).dispose.mock.calls.length);
  expect([callCountInside, object.dispose.mock.calls.length]).toEqual([0, 1]);
});

it("disposes a tracked object when the callback throws", () => {
  const object = { dispose: jest.fn() };
  const failAfterTracking = (track) => {
    track(object);
    throw new Error("Drawing failed");
  };
  expect(() => withDisposal(failAfterTracking)).toThrow("Drawing failed");
  expect(object.dispose).toHaveBeenCalledTimes(1);
});
