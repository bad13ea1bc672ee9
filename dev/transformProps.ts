import type { ReactNode, Ref } from 'react';

type RenderFunction<Props> = (props: Props, ref: Ref<unknown>) => ReactNode;

/** Makes every instance of `component`, which `forwardRef` created, render with the props that `transform` returns. */
export function transformProps<Props>(component: object, transform: (props: Props) => Props): void {
  const renderOriginal: RenderFunction<Props> = Reflect.get(component, 'render');
  const renderTransformed: RenderFunction<Props> = (props, ref) => renderOriginal(transform(props), ref);
  Object.assign(component, { render: renderTransformed });
}
