import clsx from 'clsx';
import { downloadOutline } from 'ionicons/icons';
import type { ComponentProps, ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: 'border-2 border-brand-edge bg-brand-fill text-on-brand shadow-sm hover:shadow-md',
  secondary: 'border border-outline/50 bg-card text-text hover:border-outline hover:bg-field',
  quiet: 'text-brand-text hover:bg-brand-tint',
  danger: 'bg-bad text-on-fill shadow-sm hover:shadow-md',
  quietDanger: 'text-bad-ink hover:bg-bad-tint',
};
const SIZES = { regular: 'min-h-11 gap-2 rounded-xl px-4', small: 'min-h-9 gap-1.5 rounded-lg px-3' };

interface ButtonLook {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
}

function classesOf(
  variant: ButtonLook['variant'] = 'secondary',
  size: ButtonLook['size'] = 'regular',
): string {
  return clsx(
    'inline-flex shrink-0 items-center justify-center whitespace-nowrap text-sm font-semibold transition active:scale-[0.98]',
    'disabled:cursor-not-allowed disabled:border-transparent disabled:bg-idle-tint disabled:text-secondary disabled:shadow-none',
    VARIANTS[variant],
    SIZES[size],
  );
}

type ButtonProps = ButtonLook & Omit<ComponentProps<'button'>, 'children'> & { busy?: boolean };

export function Button({
  label,
  icon,
  variant,
  size,
  busy,
  className,
  onClick,
  ...rest
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx(classesOf(variant, size), className)}
      // A busy button ignores presses but stays enabled, so that it keeps the keyboard's focus.
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {busy ? <Spinner /> : icon && <Icon icon={icon} />}
      {label}
    </button>
  );
}

type LinkButtonProps = ButtonLook & Omit<ComponentProps<typeof Link>, 'children'>;

export function LinkButton({
  label,
  icon,
  variant,
  size,
  className,
  ...rest
}: LinkButtonProps): ReactElement {
  return (
    <Link className={clsx(classesOf(variant, size), className)} {...rest}>
      {icon && <Icon icon={icon} />}
      {label}
    </Link>
  );
}

type DownloadLinkProps = Pick<ButtonLook, 'label' | 'size'> & Omit<ComponentProps<'a'>, 'children'>;

export function DownloadLink({ label, size, className, ...rest }: DownloadLinkProps): ReactElement {
  return (
    <a download className={clsx(classesOf('secondary', size), className)} {...rest}>
      <Icon icon={downloadOutline} />
      {label}
    </a>
  );
}

type IconButtonProps = { label: string; icon: IconSource } & Omit<ComponentProps<'button'>, 'children'>;

export function IconButton({ label, icon, className, ...rest }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-flex size-10 shrink-0 items-center justify-center rounded-full text-secondary transition',
        'enabled:hover:bg-idle-tint enabled:hover:text-text enabled:active:scale-95 disabled:opacity-40',
        className,
      )}
      {...rest}
    >
      <Icon icon={icon} size={20} />
    </button>
  );
}
