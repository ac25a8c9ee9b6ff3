import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { ShiftView } from '../../../api/shifts';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Icon, type IconName } from '../../../components/Icon';
import { Row, RowGroup } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SiteMap } from '../../../components/SiteMap';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { HoursNotices } from '../clock/Correction';
import { StintFacts } from '../clock/StintFacts';
import { NavigateButton } from './NavigateButton';
import { ShiftTimes } from './ShiftTimes';

interface SectionProps {
  shift: ShiftView;
}

export function Overview({ shift }: SectionProps): ReactElement {
  return (
    <Card>
      <View className="gap-0.5 border-b border-divider pb-3">
        <Text role="heading" variant="header">
          {shift.site.name}
        </Text>
        <Text color="secondary" selectable>
          {shift.site.address}
        </Text>
      </View>
      <ShiftTimes shift={shift} />
      <NavigateButton site={shift.site} variant="secondary" />
    </Card>
  );
}

function Note({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon inline name={icon} size={18} color="warnInk" />
        <Text role="heading" variant="caption" weight="bold" color="warnInk" className="flex-1">
          {title}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function Notes({ shift: { instructions, site } }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (!instructions && !site.accessNotes) return null;
  return (
    <Card stripe="warn">
      <Note icon="megaphone" title={t('shifts.instructions')} text={instructions} />
      <Note icon="key" title={t('shifts.accessNotes')} text={site.accessNotes} />
    </Card>
  );
}

export function Hours({ shift }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (shift.stints.length === 0) return null;
  return (
    <Section title={t('shifts.yourHours')}>
      <HoursNotices shift={shift} />
      <Card>
        <StintFacts stints={shift.stints} />
        <Fact icon="time" label={t('clock.summary.worked')} value={formatMinutes(shift.workedMinutes)} />
      </Card>
    </Section>
  );
}

export function Maps({ shift }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('shifts.site')}>
      <Card
        flush
        label={t('shifts.map.title')}
        onPress={() => navigation.navigate('LiveMap', { shiftId: shift.id })}
      >
        <View className="min-h-40">
          <SiteMap site={shift.site} interactive={false} />
        </View>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1">
            <Text weight="medium">{t('shifts.map.title')}</Text>
            <Text variant="caption" color="secondary">
              {t('shifts.map.hint')}
            </Text>
          </View>
          <Icon name="expand" size={20} color="muted" />
        </View>
      </Card>
      {shift.clockEvents.length > 0 && (
        <RowGroup>
          <Row
            icon="footsteps"
            title={t('shifts.route.title')}
            subtitle={t('shifts.route.hint')}
            onPress={() => navigation.navigate('OwnRoute', { shiftId: shift.id })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
