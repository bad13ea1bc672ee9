import { splitLinks } from './links';

function listUrls(text: string) {
  return splitLinks(text).flatMap((span) => span.url ?? []);
}

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Write to help@example.com', 'mailto:help@example.com'],
])('finds the link in %j', (text, expected) => {
  expect(listUrls(text)).toEqual([expected]);
});

it.each(['file:///notes.txt', 'version 1.2 is out'])('leaves %j as text', (text) => {
  expect(listUrls(text)).toEqual([]);
});

it('keeps every character of the text', () => {
  const text = 'Line 1 🎉\r\nexample.com 日本語';

  expect(
    splitLinks(text)
      .map((span) => span.text)
      .join(''),
  ).toBe(text);
});
