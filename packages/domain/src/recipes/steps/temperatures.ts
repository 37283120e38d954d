import { compact } from 'es-toolkit';
import { roundToStep } from '../quantities/amounts';
import type { UnitSystem } from '../quantities/units';

const TEMPERATURE_PATTERN =
  /(?<![\w.−-])(?:(\d{2,3}) ?[-–] ?)?(\d{2,3}) ?(?:[°º˚] ?|deg(?:rees?)? )?(c|f|celsius|centigrade|fahrenheit)\b/gi;
/** A temperature in the other scale within this many characters is the author's own conversion. */
const MAX_CONVERSION_DISTANCE = 24;
const MIN_OVEN_CELSIUS = 120;

/** Oven settings are rounded to the marks of a dial. Probe temperatures stay exact. */
function toFahrenheit(celsius: number): number {
  const fahrenheit = Math.round(celsius * 1.8 + 32);
  if (celsius < MIN_OVEN_CELSIUS || celsius % 10 !== 0) return fahrenheit;
  const dialValue = roundToStep(fahrenheit, 25);
  return Math.abs(dialValue - fahrenheit) < 10 ? dialValue : roundToStep(fahrenheit, 10);
}

function toCelsius(fahrenheit: number): number {
  const celsius = Math.round((fahrenheit - 32) / 1.8);
  return celsius < MIN_OVEN_CELSIUS || fahrenheit % 25 !== 0 ? celsius : roundToStep(celsius, 10);
}

function isCelsius(scaleText: string | undefined): boolean {
  return /^c/i.test(scaleText ?? '');
}

/** Rewrites "200C" as "200°C/400°F", with the scale of `unitSystem` first. */
export function addTemperatureConversions(step: string, unitSystem: UnitSystem): string {
  const matches = [...step.matchAll(TEMPERATURE_PATTERN)];

  return step.replace(
    TEMPERATURE_PATTERN,
    (text, lower: string | undefined, upper: string, scaleText: string, offset: number) => {
      const isSourceCelsius = isCelsius(scaleText);
      const isConverted = matches.some(
        (match) =>
          isCelsius(match[3]) !== isSourceCelsius &&
          Math.abs(match.index - offset) <= MAX_CONVERSION_DISTANCE,
      );
      if (isConverted) return text;

      const values = compact([lower, upper]).map(Number);
      const celsius = `${(isSourceCelsius ? values : values.map(toCelsius)).join('–')}°C`;
      const fahrenheit = `${(isSourceCelsius ? values.map(toFahrenheit) : values).join('–')}°F`;
      const [first, second] =
        unitSystem === 'metric' ? [celsius, fahrenheit] : [fahrenheit, celsius];
      // In "200C/180C fan", the slash already separates two settings.
      const isBesideSlash = step[offset - 1] === '/' || step[offset + text.length] === '/';
      return isBesideSlash ? `${first} (${second})` : `${first}/${second}`;
    },
  );
}
