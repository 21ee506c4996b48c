import {useInfiniteQuery} from '@tanstack/react-query';
import {MINUTE} from '@telehealth/rules/dates';
import {NEARBY_KM} from '@telehealth/rules/geo';
import {townOf} from '@telehealth/rules/places';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Chips, EmptyState, QueryState, Text} from '../../../components/Common';
import ShowMore from '../../../components/ShowMore';
import {useNow} from '../../../hook/useNow';
import {pharmaciesQuery} from '../../../services/pharmacies';
import PharmacyCard from './PharmacyCard';
import PharmacyMap, {numberForMap} from './PharmacyMap';

const STATUS_LASTS_MS = 5 * MINUTE;
const ENOUGH_OPEN = 10;

const styles = StyleSheet.create({count: {flexGrow: 1, flexShrink: 1}});

const TownChoice = ({towns, onSearch}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <Text variant="strong">{t('pharmacies.whichTown')}</Text>
      <Chips
        label={t('pharmacies.whichTown')}
        options={towns.map(townOf).map((town) => ({value: town, label: town}))}
        onChange={onSearch}
      />
    </View>
  );
};

const Found = ({query, position, onSearch}) => {
  const {t} = useTranslation();
  const [filters, setFilters] = useState([]);
  const {items, total, towns, by} = query.data;
  // With no network, an old "Open now" would send someone to a locked door.
  useNow();
  const current =
    Date.now() - query.dataUpdatedAt < STATUS_LASTS_MS
      ? items
      : items.map((item) => ({...item, openNow: null}));
  const anyStatus = current.some(({openNow}) => openNow !== null);
  const onlyOpen = anyStatus && filters.length > 0;
  const matching = current.filter(({openNow}) => openNow || !onlyOpen);
  // At night, a large city's open pharmacies may all be on later pages.
  const {hasNextPage, fetchStatus, isError, fetchNextPage} = query;
  const wantsMore =
    onlyOpen && matching.length < ENOUGH_OPEN && hasNextPage && !isError;
  useEffect(() => {
    if (wantsMore && fetchStatus === 'idle') {
      fetchNextPage();
    }
  }, [wantsMore, fetchStatus, fetchNextPage, items.length]);
  const severalTowns = towns.length > 1;
  const shown = severalTowns ? matching : numberForMap(matching);
  return (
    <View style={layout.stack}>
      {severalTowns ? (
        <TownChoice towns={towns} onSearch={onSearch} />
      ) : (
        <PharmacyMap pharmacies={shown} position={position} />
      )}
      <View style={layout.wrap}>
        <Text variant="label" aria-live="polite" style={styles.count}>
          {t(`pharmacies.${onlyOpen ? 'foundOpen' : `found.${by}`}`, {
            count: onlyOpen ? shown.length : total,
            listed: items.length,
          })}
        </Text>
        {anyStatus && (
          <Chips
            label={t('pharmacies.filter')}
            options={[{value: 'open', label: t('pharmacies.onlyOpen')}]}
            value={filters}
            onChange={setFilters}
          />
        )}
      </View>
      <View role="list" aria-label={t('pharmacies.title')} style={layout.stack}>
        {shown.map((pharmacy) => (
          <PharmacyCard key={pharmacy.id} pharmacy={pharmacy} />
        ))}
      </View>
      <ShowMore query={query} />
    </View>
  );
};

const Results = ({q, position, onSearch}) => {
  const {t} = useTranslation();
  const query = useInfiniteQuery(pharmaciesQuery({q, ...position}));
  return (
    <QueryState query={query}>
      {({items}) =>
        items.length ? (
          <Found query={query} position={position} onSearch={onSearch} />
        ) : (
          <EmptyState
            icon="map-search-outline"
            title={
              q
                ? t('pharmacies.noneThere')
                : t('pharmacies.noneNearby', {km: NEARBY_KM})
            }
            message={t(
              q ? 'pharmacies.noneThereHint' : 'pharmacies.searchInstead',
            )}
          />
        )
      }
    </QueryState>
  );
};

export default Results;
