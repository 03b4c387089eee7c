import { CommonActions } from '@react-navigation/native';
import type { RepeatValues } from '../models/draft';
import { useServices } from '../services/platformContext';
import { startRepeatDraft } from '../store/draftThunks';
import { useAppDispatch } from '../store/hooks';
import { closeMixing } from '../store/mixingSlice';
import { useAppNavigation } from './routes';

// Includes the wizard, so that a second press cannot add a second one.
const REPLACED_ROUTE_NAMES = ['PourAgain', 'MixingGuide', 'PourWizard'];

/** Returns a function that replaces Pour again and the mixing guide with the wizard for a repeat. */
export function useRepeatWizard() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { idGenerator } = useServices();

  return function openRepeatWizard(values: RepeatValues) {
    // In this order, the draft is stored before the mixing session is removed.
    dispatch(startRepeatDraft(values));
    dispatch(closeMixing());
    navigation.dispatch(state => {
      const routes = state.routes.filter(route => !REPLACED_ROUTE_NAMES.includes(route.name));
      const wizardRoute = { key: idGenerator.createId(), name: 'PourWizard' };
      return CommonActions.reset({ ...state, index: routes.length, routes: [...routes, wizardRoute] });
    });
  };
}
