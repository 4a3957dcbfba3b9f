import { expect, test } from 'vitest';
import { searchKey } from './search-key';

test.each([
  ['ﾛｰｿﾝ', 'ローソン'],
  ['ろーそん', 'ローソン'],
  ['ｾﾌﾞﾝ', 'セブン'],
  ['cafe', 'Café'],
  ['sao joao', 'São  João'],
  ['strasse', 'Straße'],
  ["joe's", 'Joe’s'],
  ['ＡＥＯＮ', 'Aeon'],
])('%s matches %s', (typed, name) => {
  expect(searchKey(typed)).toBe(searchKey(name));
});

test('marks that change a word in Japanese, Korean or Thai are kept', () => {
  expect(searchKey('バス')).not.toBe(searchKey('パス'));
  expect(searchKey('한국')).toBe('한국');
  expect(searchKey('ข้าว')).not.toBe(searchKey('ขาว'));
});
