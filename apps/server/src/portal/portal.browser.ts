import { startOffer } from './browser/start-offer';
import { openPhotosInViewer } from './browser/Viewer';

startOffer();
openPhotosInViewer();
