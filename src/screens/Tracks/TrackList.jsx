import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {AppText} from '../../components/AppText';
import {buildTrackListItems} from '../../domain/tracks/trackList';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook, useTheme} from '../../theme';
import {TrackRow} from './TrackRow';
import {WinterTotals} from './WinterTotals';

// By default the list would keep its first row in place and hide a new track above it.
const POSITION_OPTIONS = {disabled: true};

export function TrackList({tracks, bottomInset, onOpen, onDelete}) {
  const {spacing} = useTheme();
  const items = useMemo(() => buildTrackListItems(tracks), [tracks]);

  function renderItem({item, index}) {
    if (item.type === 'winter') {
      return <WinterTotals totals={item} isFirst={index === 0} />;
    }
    if (item.type === 'month') {
      return <MonthHeading date={item.date} />;
    }
    return <TrackRow track={item.track} onPress={onOpen} onDelete={onDelete} />;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={{paddingHorizontal: spacing.page, paddingBottom: bottomInset}}
    />
  );
}

function MonthHeading({date}) {
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const month = formatDate(date, 'monthAndYear');
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.month}>
      {month}
    </AppText>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  month: {paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.xs},
}));
