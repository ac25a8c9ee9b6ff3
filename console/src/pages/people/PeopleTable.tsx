import type { Person } from '@shiftlark/core/account/employer-types';
import { ROLE_NAMES } from '@shiftlark/core/account/types';
import type { ReactElement } from 'react';
import { Chip } from '../../kit/Chip';
import { NoMatches } from '../../kit/EmptyState';
import { PersonLines } from '../../kit/Lines';
import { Table, type Column } from '../../kit/Table';
import { appLook } from './words';

const NONE = <span className="text-secondary">–</span>;

interface PeopleTableProps {
  shown: readonly Person[];
  everyone: readonly Person[];
  onOpen: (person: Person) => void;
}

export function PeopleTable({ shown, everyone, onOpen }: PeopleTableProps): ReactElement {
  const names = new Map<string | null, string>(everyone.map((person) => [person.id, person.displayName]));
  const columns: Column<Person>[] = [
    { header: 'Name', cell: (person) => <PersonLines name={person.displayName} detail={person.email} /> },
    {
      header: 'Role',
      className: 'w-[7.5rem] xl:w-40',
      cell: ({ role, isAdmin }) => (
        <>
          {isAdmin && <span className="block">Administrator</span>}{' '}
          {(!isAdmin || role === 'supervisor') && ROLE_NAMES[role]}
        </>
      ),
    },
    {
      header: 'Supervisor',
      className: 'w-36 xl:w-48',
      cell: (person) => names.get(person.supervisorId) ?? NONE,
    },
    {
      header: 'Payroll ID',
      className: 'w-28 xl:w-32',
      wideOnly: true,
      cell: (person) => person.payrollId ?? NONE,
    },
    { header: 'App', className: 'w-36', cell: (person) => <Chip {...appLook(person)} /> },
  ];
  return (
    <Table
      label="People"
      columns={columns}
      rows={shown}
      rowId={({ id }) => id}
      onOpen={onOpen}
      empty={<NoMatches />}
    />
  );
}
