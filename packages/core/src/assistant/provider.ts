export interface Weather {
  tempC: number;
  /** In plain words, to be spoken: "light rain". */
  condition: string;
}

/** What the assistant cannot work out by itself. Each call rejects when it has no answer. */
export interface AssistantProvider {
  weather: (lat: number, lng: number) => Promise<Weather>;
  ask: (text: string) => Promise<{ answer: string }>;
}
