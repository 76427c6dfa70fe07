import {CentreInbox} from '../../widgets/inbox/CentreInbox';

export const IncomingScreen = () => <CentreInbox view="incoming" />;
