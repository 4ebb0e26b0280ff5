import {readConfig} from './config';

const DATABASE_URL = 'postgres://localhost/okolica';

it('listens on loopback and trusts only a proxy on loopback by default', () => {
  expect(readConfig({DATABASE_URL})).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: ['loopback'],
  });
});

it('has no default for DATABASE_URL', () => {
  expect(() => readConfig({})).toThrow(/DATABASE_URL: expected a URL/);
});

it.each([
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'everyone'],
  ['REPORT_RATE_LIMIT_PER_HOUR', '0'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => readConfig({DATABASE_URL, [name]: value})).toThrow(name);
});
