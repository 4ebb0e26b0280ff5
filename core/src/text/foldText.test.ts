import {foldText} from './foldText';

it.each([
  ['ZAŻÓŁĆ gęślą jaźń', 'zazolc gesla jazn'],
  ['Łąkowa'.normalize('NFD'), 'lakowa'],
  ['1234/5', '1234/5'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
