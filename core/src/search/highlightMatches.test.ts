import {highlightMatches} from './highlightMatches';

function markMatches(label, query) {
  return highlightMatches(label, query)
    .map(({text, isMatch}) => (isMatch ? `[${text}]` : text))
    .join('');
}

it.each([
  ['Łąkowa 10', 'lakowa 1', '[Łąkowa] [1]0'],
  ['Łąkowa 10'.normalize('NFD'), 'lak', '[Łąk]owa 10'],
  ['Łąkowa 12', 'ul. Łąkowa 12/3', '[Łąkowa] [12]'],
  ['Władysława Sikorskiego 7', 'Sikorskeigo', 'Władysława [Sikorskiego] 7'],
  ['1234/5', '149901_1.0007.1234/5', '[1234/5]'],
  ['Komenda Policji', 'policja', 'Komenda [Policji]'],
  ['Przedszkole nr 2', 'lakowa 1', 'Przedszkole nr 2'],
])('marks "%s" for "%s" as %s', (label, query, expectedText) => {
  expect(markMatches(label, query)).toBe(expectedText);
});
