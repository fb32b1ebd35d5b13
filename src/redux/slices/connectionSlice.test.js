import { selectIsOffline } from "./connectionSlice";

test.each([
  { isInBackground: false, expected: true },
  { isInBackground: true, expected: false },
])(
  "with the socket down and isInBackground=$isInBackground, selectIsOffline is $expected",
  ({ isInBackground, expected }) => {
    const connection = {
      isNetworkReachable: true,
      isSocketDown: true,
      isInBackground,
    };

    expect(selectIsOffline({ connection })).toBe(expected);
  },
);
