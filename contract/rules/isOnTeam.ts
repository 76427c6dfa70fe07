import {type Role, TEAM} from '../schemas/accounts';

export const isOnTeam = (role: Role | null | undefined) => TEAM.some(teamRole => teamRole === role);
