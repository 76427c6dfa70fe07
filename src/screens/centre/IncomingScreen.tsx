import {CentreInbox} from '../../widgets/centres/CentreInbox';

export const IncomingScreen = () => <CentreInbox view="incoming" />;
