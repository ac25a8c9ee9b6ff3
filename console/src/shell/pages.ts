import type { Overview } from '@shiftlark/core/board/types';
import {
  alertCircleOutline,
  businessOutline,
  calendarOutline,
  cloudUploadOutline,
  colorPaletteOutline,
  peopleOutline,
  pulseOutline,
  settingsOutline,
  timeOutline,
  walletOutline,
} from 'ionicons/icons';
import type { ComponentType } from 'react';
import type { IconSource } from '../kit/Icon';

export interface ConsolePage {
  path: string;
  title: string;
  icon: IconSource;
  load: () => Promise<ComponentType>;
  /** How many things on the page are waiting for the office. */
  waiting?: (overview: Overview) => number;
}

export const PAGE_GROUPS: Record<string, ConsolePage[]> = {
  Work: [
    {
      path: '/board',
      title: 'Live board',
      icon: pulseOutline,
      load: async () => (await import('../pages/board/BoardPage')).BoardPage,
      waiting: (overview) => overview.openIssues,
    },
    {
      path: '/rota',
      title: 'Rota',
      icon: calendarOutline,
      load: async () => (await import('../pages/rota/RotaPage')).RotaPage,
    },
  ],
  Payroll: [
    {
      path: '/exceptions',
      title: 'Exceptions',
      icon: alertCircleOutline,
      load: async () => (await import('../pages/exceptions/ExceptionsPage')).ExceptionsPage,
      waiting: (overview) => overview.exceptions,
    },
    {
      path: '/timesheets',
      title: 'Timesheets',
      icon: timeOutline,
      load: async () => (await import('../pages/timesheets/TimesheetsPage')).TimesheetsPage,
    },
    {
      path: '/pay-documents',
      title: 'Pay documents',
      icon: walletOutline,
      load: async () => (await import('../pages/pay/PayDocumentsPage')).PayDocumentsPage,
    },
  ],
  Company: [
    {
      path: '/people',
      title: 'People',
      icon: peopleOutline,
      load: async () => (await import('../pages/people/PeoplePage')).PeoplePage,
      waiting: (overview) => overview.deletionRequests,
    },
    {
      path: '/sites',
      title: 'Sites',
      icon: businessOutline,
      load: async () => (await import('../pages/sites/SitesPage')).SitesPage,
    },
    {
      path: '/import',
      title: 'Import',
      icon: cloudUploadOutline,
      load: async () => (await import('../pages/import/ImportPage')).ImportPage,
    },
    {
      path: '/branding',
      title: 'Branding',
      icon: colorPaletteOutline,
      load: async () => (await import('../pages/branding/BrandingPage')).BrandingPage,
    },
    {
      path: '/settings',
      title: 'Settings',
      icon: settingsOutline,
      load: async () => (await import('../pages/settings/SettingsPage')).SettingsPage,
    },
  ],
};
