import {GradientHeader, type GradientHeaderProps} from './GradientHeader';
import {HeaderRefresh} from './HeaderRefresh';

/** The header of a home screen, with a refresh button if its lists ask for one. */
export const HomeHeader = ({actions, ...rest}: GradientHeaderProps) => (
  <GradientHeader
    {...rest}
    actions={
      <>
        <HeaderRefresh variant="glass" />
        {actions}
      </>
    }
  />
);
