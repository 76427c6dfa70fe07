import {CentreInbox} from '../../widgets/inbox/CentreInbox';

export const DoneScreen = () => <CentreInbox view="done" />;
