import { getDaylightHours } from '@/domain/daylight';

// The expected values are from the sunrise equation with a solar altitude of -0.833 degrees.
test.each([
  { location: 'London', date: '2026-06-21', lat: 51.5, lon: -0.13, expectedHours: 16.64 },
  { location: 'London', date: '2026-12-21', lat: 51.5, lon: -0.13, expectedHours: 7.83 },
  { location: 'Sydney', date: '2026-06-21', lat: -33.87, lon: 151.21, expectedHours: 9.9 },
  { location: 'the equator', date: '2026-03-20', lat: 0, lon: -179, expectedHours: 12.11 },
  { location: 'Tromsø', date: '2026-06-21', lat: 69.65, lon: 18.96, expectedHours: 24 },
  { location: 'Tromsø', date: '2026-12-21', lat: 69.65, lon: 18.96, expectedHours: 0 },
])(
  '$location has $expectedHours hours of daylight on $date',
  ({ date, lat, lon, expectedHours }) => {
    expect(getDaylightHours(date, lat, lon)).toBeCloseTo(expectedHours, 1);
  },
);
