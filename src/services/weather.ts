// TODO: implement.
export type WeatherService = object;
