export type ModelFile = { path: string; bytes: number; sha256: string };

/** A repository on the hub, pinned. It is kept in a folder called `name`. */
export type Model = {
  owner: string;
  name: string;
  revision: string;
  files: ModelFile[];
};

type Pin = [bytes: number, sha256: string];

const paddleModel = (
  variant: string,
  revision: string,
  weights: Pin,
  settings: Pin,
): Model => ({
  owner: "PaddlePaddle",
  name: `PP-OCRv6_${variant}_onnx`,
  revision,
  files: [
    { path: "inference.onnx", bytes: weights[0], sha256: weights[1] },
    { path: "inference.yml", bytes: settings[0], sha256: settings[1] },
  ],
});

export const ocrModels = {
  tiny_det: paddleModel(
    "tiny_det",
    "2ba1506c0380b8f0b03dd142459aac66d4421f6c",
    [
      1_780_590,
      "193bab7a04fca699a6c82e6abb5b81bdb28177f0abd4062552b04908dafb19f8",
    ],
    [883, "3ac018be6f97499a08faa3bbdeb33640968d9307f6736d152902747a9f259593"],
  ),
  tiny_rec: paddleModel(
    "tiny_rec",
    "2612ab37152ae0a677521bae4e1e3d4fb4cf7c30",
    [
      4_462_639,
      "9ef676d6ed3c88256a2d92c640c44f25b0c40947e111b14b8be8f594091563e6",
    ],
    [
      55_571,
      "66170210bad538e83fff3c4a3867e547d6bf20b50d64b20347c4b913f3034ea1",
    ],
  ),
  small_rec: paddleModel(
    "small_rec",
    "b8f84f0b80c529de40b4fbb3544b84fa7233a513",
    [
      21_159_378,
      "5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634",
    ],
    [
      150_579,
      "ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1",
    ],
  ),
};

export const cutoutModel: Model = {
  owner: "imgly",
  name: "isnet-general-onnx",
  revision: "440dea96dd4a3b06bbbf5abec3e26569dd7ec49f",
  files: [
    {
      path: "onnx/model.onnx",
      bytes: 176_149_806,
      sha256:
        "cc2c9f5c1751b9737cb81e708ff0c5e9542c2205daed22418a4fd2ab5d4c481a",
    },
  ],
};
