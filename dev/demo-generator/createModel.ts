import { Accessor, Document, GLTF, Material, NodeIO, TypedArray } from '@gltf-transform/core';
import { Color } from 'three';
import { FRAME_COLOURS, LENS_TINTS } from './colours';
import { FrameDesign } from './designs';
import { CONSTRUCTIONS } from './geometry/constructions';
import { createLenses } from './geometry/lenses';
import { createLensOutline } from './geometry/lensOutline';
import { MaterialName } from './geometry/mesh';

interface Surface {
  hex: string;
  opacity?: number;
  isMetal?: boolean;
  roughness: number;
}

const METRES_PER_MM = 0.001;

function getSurfaces(design: FrameDesign): Record<MaterialName, Surface> {
  const isMetal = design.material === 'metal' || design.material === 'titanium';
  const tint = LENS_TINTS[design.tint];
  return {
    frame: {
      hex: FRAME_COLOURS[design.colours[0].colourName].hex,
      isMetal,
      roughness: isMetal ? 0.17 : 0.08,
    },
    lens: { ...tint, roughness: 0.05 },
    lens_edge: {
      hex: design.tint === 'clear' ? '#8C9A9E' : tint.hex,
      opacity: 0.55,
      roughness: 0.2,
    },
    hardware: {
      hex: FRAME_COLOURS[design.material === 'mixed' ? 'Gold' : 'Silver'].hex,
      isMetal: true,
      roughness: 0.22,
    },
    tip: { hex: '#211612', roughness: 0.15 },
    pad: { hex: '#CFCCC6', opacity: 0.55, roughness: 0.25 },
  };
}

function createMaterial(
  document: Document,
  name: string,
  { hex, opacity = 1, isMetal, roughness }: Surface,
): Material {
  const { r, g, b } = new Color(hex);
  return document
    .createMaterial(name)
    .setBaseColorFactor([r, g, b, opacity])
    .setAlphaMode(opacity < 1 ? 'BLEND' : 'OPAQUE')
    .setDoubleSided(name === 'lens')
    .setMetallicFactor(isMetal ? 1 : 0)
    .setRoughnessFactor(roughness);
}

/** Returns the design as a GLB in metres, with +Y up and the front facing +Z. */
export function createModel(design: FrameDesign): Promise<Uint8Array> {
  const [lensWidthMm, bridgeMm, templeMm] = design.size.split('-').map(Number);
  const lens = createLensOutline(design.outline, lensWidthMm, bridgeMm);
  const parts = [
    ...CONSTRUCTIONS[design.construction].createParts(lens, templeMm),
    ...createLenses(lens),
  ];
  const surfaces = getSurfaces(design);

  const document = new Document();
  const buffer = document.createBuffer();
  const scene = document.createScene(design.model);
  const materials = new Map<MaterialName, Material>();
  const createAccessor = (type: GLTF.AccessorType, array: TypedArray): Accessor =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);
  for (const { name, material: materialName, geometry } of parts) {
    const material =
      materials.get(materialName) ?? createMaterial(document, materialName, surfaces[materialName]);
    materials.set(materialName, material);
    const { position, normal, uv } = geometry.attributes;
    const primitive = document
      .createPrimitive()
      .setAttribute(
        'POSITION',
        createAccessor(
          'VEC3',
          Float32Array.from(position.array, value => value * METRES_PER_MM),
        ),
      )
      .setAttribute('NORMAL', createAccessor('VEC3', Float32Array.from(normal.array)))
      .setAttribute('TEXCOORD_0', createAccessor('VEC2', Float32Array.from(uv.array)))
      .setIndices(createAccessor('SCALAR', Uint16Array.from(geometry.getIndex()!.array)))
      .setMaterial(material);
    scene.addChild(
      document.createNode(name).setMesh(document.createMesh(name).addPrimitive(primitive)),
    );
  }
  document.getRoot().setDefaultScene(scene);
  return new NodeIO().writeBinary(document);
}
