/** Everything in the device's storage, by key and without the format's wrapping. */
export const allStored = page =>
  page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage).map(([key, value]) => [
        key,
        JSON.parse(value).data,
      ]),
    ),
  );
