import axios from 'axios';
import {useEffect, useState} from 'react';

import {
  type Endpoint,
  FAULTS_PATH,
  type Fault,
  type Faults,
  NO_FAULTS,
  endpointSchema,
  faultSchema,
} from '../../proxy/faults';

const ENDPOINT_LABELS: Record<Endpoint, string> = {
  catalogue: 'Catalogue',
  search: 'Search',
  searchIndex: 'Search index',
  reports: 'Reports',
};

const FAULT_LABELS: Record<Fault, string> = {
  none: 'Works',
  refuse: 'Refuses (422)',
  serverError: 'Fails (500)',
  rateLimit: 'Rate limit (429)',
  offline: 'Offline',
  hang: 'Never responds',
  slow: 'Responds after 3 s',
  dropResponse: 'Drops the response',
  loginPage: 'Wi-Fi login page',
  malformed: 'Malformed JSON',
  oversized: 'Oversized response',
};

export function ServerSection({apiUrl}: {apiUrl: string}) {
  const faultsUrl = apiUrl + FAULTS_PATH;
  const [faults, setFaults] = useState(NO_FAULTS);

  useEffect(() => {
    void axios.get<Faults>(faultsUrl).then(({data}) => setFaults(data));
  }, [faultsUrl]);

  async function changeFault(endpoint: Endpoint, fault: string) {
    const {data} = await axios.patch<Faults>(faultsUrl, {[endpoint]: fault});
    setFaults(data);
  }

  return (
    <section>
      <h2>Server</h2>
      {endpointSchema.options.map(endpoint => (
        <label key={endpoint}>
          {ENDPOINT_LABELS[endpoint]}
          <select
            value={faults[endpoint]}
            onChange={event => void changeFault(endpoint, event.target.value)}>
            {faultSchema.options.map(fault => (
              <option key={fault} value={fault}>
                {FAULT_LABELS[fault]}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
