import { calculateRetryDelay } from "@/shared/sync/calculateRetryDelay";

afterEach(() => jest.restoreAllMocks());

it("doubles with each failure, up to 30 s", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  expect([1, 2, 3, 6, 5000].map(calculateRetryDelay)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

it("is shortened by at most half by jitter", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  expect(calculateRetryDelay(3)).toBe(2000);
});
