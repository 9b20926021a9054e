import { useTranslation } from 'react-i18next';
import { useGetBlockListQuery } from '../../api/safetyApi';
import { QueryStatus } from '../../components/common/QueryStatus';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { BlockSections } from '../../components/safety/BlockSections';
import { CurrentVisibility } from '../../components/safety/CurrentVisibility';
import { VisibilityRules } from '../../components/safety/VisibilityRules';

export function VisibilityScreen() {
  const { t } = useTranslation();
  const query = useGetBlockListQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen header={<TitleBar title={t('safety.visibility.title')} />}>
      <CurrentVisibility />
      <VisibilityRules />
      {query.data ? (
        <BlockSections {...query.data} />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
