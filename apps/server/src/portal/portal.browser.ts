import { startOffer } from './browser/start-offer';
import { openPhotosInViewer } from './browser/Viewer';
import { enhanceJob } from './job/enhance';

startOffer();
enhanceJob();
openPhotosInViewer();
