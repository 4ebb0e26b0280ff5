import './preview.css';

import axios from 'axios';
import {createRoot} from 'react-dom/client';

import {App} from '@/App';

import {PREVIEW_CONFIG_PATH, type PreviewConfig} from './PreviewConfig';
import {Workbench} from './panel/Workbench';
import {createBrowserPlatform} from './platform/createBrowserPlatform';

const MIN_WORKBENCH_WIDTH = 800;

const {data: config} = await axios.get<PreviewConfig>(PREVIEW_CONFIG_PATH);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench config={config} />);
} else {
  root.render(<App platform={await createBrowserPlatform(config)} />);
}
