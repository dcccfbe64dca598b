import { useAsyncResult } from '../../hooks/useAsyncResult';

/**
 * Defers a component's module until it is first drawn. React.lazy would hold its
 * fallback for 300 ms, although a phone has the module in its bundle.
 */
export const defineLazyComponent = importModule => {
  let loadedModule;
  const loadModule = async () => {
    loadedModule ??= await importModule();
    return loadedModule;
  };
  const LazyComponent = props => {
    const Component = (useAsyncResult(loadModule) ?? loadedModule)?.default;
    return Component ? <Component {...props} /> : null;
  };
  return LazyComponent;
};
