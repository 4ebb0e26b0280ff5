export function ServerSection(_props: {apiUrl: string}) {
  return null;
}
