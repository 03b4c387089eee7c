import { useFormatters } from '../../i18n/I18nProvider';
import { Notice } from './Notice';

/** Names the cause of a failed write. Renders nothing while `error` is null or undefined. */
export function WriteErrorNotice({ error }: { error: unknown }) {
  const { formatWriteError } = useFormatters();
  return error ? <Notice tone="error" message={formatWriteError(error)} /> : null;
}
