import axios from 'axios';

import {limitResponseSize} from './limitResponseSize';

function requestBytes(byteCount) {
  const stubAdapter = async config => {
    config.onDownloadProgress({loaded: byteCount});
    return {status: 200, data: 'complete'};
  };
  return axios.get('/catalogue', {
    adapter: limitResponseSize(stubAdapter),
    maxContentLength: 100,
  });
}

it('delivers a response at the limit', async () => {
  await expect(requestBytes(100)).resolves.toMatchObject({data: 'complete'});
});

it('rejects a response above the limit', async () => {
  await expect(requestBytes(101)).rejects.toThrow(
    'exceeds maxContentLength (100 bytes)',
  );
});
