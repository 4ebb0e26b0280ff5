import axios from 'axios';
import {useEffect, useState} from 'react';

import {type LayerFault, WMS_FAULTS, type WmsFault} from '../../wms/faults';

const FAULT_LABELS: Record<WmsFault, string> = {
  none: 'Works',
  serverError: '500',
  hang: 'Hang',
  notFound: '404',
  intermittentNotFound: 'Intermittent 404',
  rateLimit: '429',
  redirect: 'Redirect',
  xmlException: 'XML exception',
  slow: 'Slow',
};

export function WmsSection({wmsUrl}: {wmsUrl: string}) {
  const [layers, setLayers] = useState<LayerFault[]>([]);

  useEffect(() => {
    void axios
      .get<LayerFault[]>(`${wmsUrl}/layers`)
      .then(response => setLayers(response.data));
  }, [wmsUrl]);

  async function setFault(layerId: string, fault: string): Promise<void> {
    const url = `${wmsUrl}/layers/${layerId}`;
    const response = await axios.put<LayerFault[]>(url, {fault});
    setLayers(response.data);
  }

  return (
    <section>
      <h2>WMS services</h2>
      {layers.map(layer => (
        <label key={layer.id}>
          <span lang="pl">{layer.title}</span>
          <select
            value={layer.fault}
            onChange={event => void setFault(layer.id, event.target.value)}>
            {WMS_FAULTS.map(fault => (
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
