import {useNavigate} from 'react-router';

// Closes a finished item, unless another was opened while the server answered.
// It reads the address itself, as the item's view may be gone by then.
export const useLeaveWork = ({path}) => {
  const navigate = useNavigate();
  return () => {
    if (location.hash === `#${path}`) {
      navigate('/queue', {replace: true});
    }
  };
};
