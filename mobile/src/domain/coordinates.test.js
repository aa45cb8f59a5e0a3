import { parseCoordinate } from "./coordinates";

test.each([
  "51.507, -0.128",
  " 51.507 -0.128 ",
  "(51,507, -0,128)",
  "51.507, −0.128",
  "51.507° N, 0.128° W",
  "51.507n 0.128w",
  "geo:51.507,-0.128?z=15",
  "https://maps.example.com/@51.507,-0.128,15z",
  "https://maps.example.com/#map=15/51.507/-0.128",
])("%s is read as a coordinate", (text) => {
  expect(parseCoordinate(text)).toEqual({ latitude: 51.507, longitude: -0.128 });
});

test.each(["", "London", "51.507", "151.2, -33.8", "51.5, 181.0", "1051.5, 0.1"])(
  "%j is not a coordinate",
  (text) => {
    expect(parseCoordinate(text)).toBeNull();
  },
);
