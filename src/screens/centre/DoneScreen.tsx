import {CentreInbox} from '../../widgets/centres/CentreInbox';

export const DoneScreen = () => <CentreInbox view="done" />;
