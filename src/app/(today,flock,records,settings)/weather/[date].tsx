export { WeatherEditorScreen as default } from '@/features/weather/weather-editor-screen';
