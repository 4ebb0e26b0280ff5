export {buildPreview as default} from './startStack';
