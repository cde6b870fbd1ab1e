/** Walnut: four mitered boards with the grain along each, as warped rings plus fine pores. */
export const WALNUT_SHADER = `
uniform float2 size;
uniform float2 frame;

float getHash(float2 cell) {
  float3 mixed = fract(cell.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

float getNoise(float2 position) {
  float2 cell = floor(position);
  float2 weight = smoothstep(0, 1, position - cell);
  return mix(
    mix(getHash(cell), getHash(cell + float2(1, 0)), weight.x),
    mix(getHash(cell + float2(0, 1)), getHash(cell + 1), weight.x),
    weight.y);
}

half4 main(float2 position) {
  float2 inset = min(position, size - position) / frame;
  float2 grain = inset.x < inset.y ? position.yx : position + float2(900, 0);
  float warp = getNoise(grain / float2(120, 26)) * 15 + getNoise(grain / float2(34, 9)) * 1.6;
  float ring = pow(abs(sin((grain.y + warp) * 0.62)), 0.55);
  float pore = getNoise(float2(grain.x / 7, (grain.y + warp * 0.6) * 2.6));
  float figure = getNoise(grain / float2(80, 7));
  float miter = mix(0.55, 1, smoothstep(0.01, 0.035, abs(inset.x - inset.y)));
  float tone = (0.3 * ring + 0.28 * pore + 0.42 * figure) * miter;
  return half4(mix(float3(52, 28, 15), float3(160, 104, 60), tone) / 255, 1);
}`;
