import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@driver-alert/core';
import { createAssistantProvider } from '@driver-alert/server/features/assistant/providers/index';
import { chatAnswers } from '@driver-alert/server/features/assistant/providers/chat';
import { metNorwayWeather } from '@driver-alert/server/features/assistant/providers/metNorway';
import { readProcessSettings } from '@driver-alert/server/settings';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMovableClock } from '../../dev/clock';

const NOON_MS = Date.parse('2030-01-16T12:00:00Z');
const MODIFIED = 'Wed, 16 Jan 2030 11:41:07 GMT';

const json =
  (body, status = 200, headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(JSON.stringify(body));

/** The real providers, set up as a host would, on a local server that answers as `upstream.answer` does. */
async function providersOn(answer) {
  const upstream = { answer, requests: [] };
  const server = createServer(async (request, response) => {
    upstream.requests.push({
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    upstream.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const clock = createMovableClock(() => NOON_MS + 10 * MINUTE_MS);
  const settings = readProcessSettings({
    PUBLIC_URL: 'https://alerts.example.org',
    SMTP_URL: 'smtp://mail.example.org',
    MAIL_FROM: 'Alertas Łódź <alerts@example.org>',
    WEATHER_URL: `${url}/compact`,
    CHAT_URL: `${url}/v1/`,
    CHAT_MODEL: 'small',
    CHAT_API_KEY: 'key',
  });
  return { ...createAssistantProvider(settings, clock), upstream, clock, url };
}

const FAULTS = {
  'an error': json({ error: { message: 'down' } }, 500),
  throttling: json({}, 429),
  'an empty reply': (response) => response.end(),
  'a web page': (response) => response.end('<html>'),
  'a dropped connection': (response) => response.destroy(),
};
const STALLS = {
  'before its reply': () => undefined,
  'within its reply': (response) => response.write('{'),
};

describe('MET Norway', () => {
  const hour = (at, symbol) => ({
    time: toIsoTime(NOON_MS + at * HOUR_MS),
    data: {
      instant: { details: { air_temperature: 20 + at } },
      next_1_hours: { summary: { symbol_code: symbol } },
    },
  });
  const forecast = (symbol = 'partlycloudy_day') =>
    json(
      { type: 'Feature', properties: { timeseries: [-1, 0, 1, 2].map((at) => hour(at, symbol)) } },
      200,
      {
        expires: new Date(NOON_MS + 70 * MINUTE_MS).toUTCString(),
        'last-modified': MODIFIED,
      },
    );

  test('is told who asks, and where only to two decimals', async () => {
    const { weather, upstream } = await providersOn(forecast());
    expect(await weather(-34.906512, -56.198534)).toEqual({
      tempC: 20,
      condition: 'partly cloudy',
    });
    expect(upstream.requests).toMatchObject([
      {
        url: '/compact?lat=-34.91&lon=-56.20',
        headers: {
          'user-agent': 'DriverAlertNavigation https://alerts.example.org alerts@example.org',
        },
      },
    ]);
  });

  test('is asked once until its forecast expires, and then only whether that has changed', async () => {
    const { weather, upstream, clock } = await providersOn(forecast());
    await Promise.all([weather(1, 2), weather(1.001, 2.001)]);
    clock.advance(55 * MINUTE_MS);
    expect((await weather(1, 2)).tempC).toBe(21);
    expect(upstream.requests).toHaveLength(1);

    upstream.answer = (response) => response.writeHead(304).end();
    clock.advance(HOUR_MS);
    expect((await weather(1, 2)).tempC).toBe(22);
    expect(upstream.requests[1].headers['if-modified-since']).toBe(MODIFIED);
  });

  test('is left alone for ten minutes after it throttles', async () => {
    const { weather, upstream, clock } = await providersOn(FAULTS.throttling);
    await expect(weather(1, 2)).rejects.toThrow('429');
    upstream.answer = forecast();
    await expect(weather(3, 4)).rejects.toThrow('pause');
    expect(upstream.requests).toHaveLength(1);
    clock.advance(10 * MINUTE_MS);
    expect((await weather(1, 2)).tempC).toBe(20);
  });

  test.each([
    ['clearsky_polartwilight', 'clear sky'],
    ['lightsnow', 'light snow'],
    ['lightssleetshowersandthunder_day', 'light sleet showers and thunder'],
  ])('%s is spoken as "%s"', async (symbol, condition) => {
    const { weather } = await providersOn(forecast(symbol));
    expect(await weather(1, 2)).toMatchObject({ condition });
  });

  test.each(Object.entries({ ...FAULTS, 'no hours': json({ properties: { timeseries: [] } }) }))(
    '%s gives no weather',
    async (_, answer) => {
      const { weather } = await providersOn(answer);
      await expect(weather(1, 2)).rejects.toThrow(/^WEATHER_URL/);
    },
  );

  test.each(Object.entries(STALLS))('is given up on when it stalls %s', async (_, answer) => {
    const { url, clock } = await providersOn(answer);
    await expect(
      metNorwayWeather({ url, clock, contact: 'test', timeoutMs: 50 })(1, 2),
    ).rejects.toThrow(/^WEATHER_URL/);
  });
});

describe('a chat server', () => {
  const completion = (content) =>
    json({
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    });
  const answerTo = async (content) =>
    (await (await providersOn(completion(content))).ask('Why?')).answer;

  test('gets the model, the key, the instructions and the question, and no tools', async () => {
    const { ask, upstream } = await providersOn(completion('Paris.'));
    expect(await ask('Capital of "France"?')).toEqual({ answer: 'Paris.' });
    const [{ url, headers, body }] = upstream.requests;
    expect([url, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key']);
    expect(JSON.parse(body)).toEqual({
      model: 'small',
      messages: [
        { role: 'system', content: expect.stringContaining('driving') },
        { role: 'user', content: 'Capital of "France"?' },
      ],
    });
  });

  test('has its thinking and its Markdown taken out', async () => {
    expect(
      await answerTo('<think>Hm.\nSo.</think>\n# Well\n- It is **[Paris](https://example.org)**.'),
    ).toBe('Well It is Paris.');
  });

  test('has a long answer cut at the end of a sentence, or else of a word', async () => {
    expect(await answerTo('It goes on and on. '.repeat(99))).toBe(
      'It goes on and on. '.repeat(15).trim(),
    );
    expect(await answerTo('on '.repeat(999))).toMatch(/^(on ){99}on…$/);
  });

  test.each(
    Object.entries({
      ...FAULTS,
      'no choice': json({ choices: [] }),
      'no content': completion(null),
      'only thinking': completion('<think>Hm'),
    }),
  )('%s gives no answer', async (_, answer) => {
    const { ask } = await providersOn(answer);
    await expect(ask('Why?')).rejects.toThrow(/^CHAT_URL/);
  });

  test.each(Object.entries(STALLS))('is given up on when it stalls %s', async (_, answer) => {
    const { url } = await providersOn(answer);
    await expect(chatAnswers({ url, model: 'small', timeoutMs: 50 })('Why?')).rejects.toThrow(
      /^CHAT_URL/,
    );
  });
});
