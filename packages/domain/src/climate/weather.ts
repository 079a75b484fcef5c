/** Typical conditions during one hour. The field names follow the product specification. */
export interface WeatherHour {
  /** `HH:00:00` in local standard time. */
  datetime: string;
  /** Fahrenheit. */
  temp: number;
  /** Miles per hour. */
  windspeed: number;
  /** Degrees that the wind blows from. Null when no direction prevails. */
  winddir: number | null;
  /** Percent. Null when the station has no valid record. */
  precipprob: number | null;
  conditions: string;
}

export interface WeatherDay {
  townName: string;
  /** The offset of each hour's `datetime`. */
  utcOffsetHours: number;
  hours: WeatherHour[];
}
