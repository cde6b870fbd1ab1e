import { buildEngine } from '../../dev/engine/buildEngine';

export default async function setUpGlobally() {
  buildEngine();
}
