import {getPhoneLinks, getWebsiteLink} from './contactLinks';

it.each([
  ['(22) 000-00-01, wew. 12', ['tel:220000001']],
  [
    '+48 22 000 00 01;+48 22 000 00 02',
    ['tel:+48220000001', 'tel:+48220000002'],
  ],
  ['brak', []],
])('dials "%s" as %j', (phone, expectedUrls) => {
  expect(getPhoneLinks(phone).map(link => link.url)).toEqual(expectedUrls);
});

it.each([
  ['www.borowin.example', 'https://www.borowin.example'],
  ['http://borowin.example/', 'http://borowin.example/'],
  ['sms:7000', 'https://sms:7000'],
])('opens the website "%s" as %s', (website, expectedUrl) => {
  expect(getWebsiteLink(website).url).toBe(expectedUrl);
});
