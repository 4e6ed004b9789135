import fc from "fast-check"

import { FAULT_KINDS } from "@/test/faultInjector"
import { EDIT_NAMES } from "@/test/storageModel/edits"
import { createSimulation, MMKV_DAMAGE } from "@/test/storageModel/simulation"

const SEQUENCE_COUNT = Number(process.env.STORAGE_SEQUENCE_COUNT ?? 100)
const SEED = Number(process.env.STORAGE_SEED ?? 1)
const TIMEOUT_MS = Math.max(120_000, SEQUENCE_COUNT * 1000)

const faultArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    stepIndex: fc.noBias(fc.nat(15)),
  }),
  { freq: 2 },
)

const editArbitrary = fc.record({
  name: fc.constantFrom(...EDIT_NAMES),
  categoryIndex: fc.nat(5),
  cardIndex: fc.nat(11),
  extension: fc.constantFrom("jpg", "png", "svg"),
})

const restartArbitrary = fc.record({
  damage: fc.option(
    fc.constantFrom("truncateSnapshot", ...Object.keys(MMKV_DAMAGE)),
    { freq: 2 },
  ),
  isContainerMoved: fc.boolean(),
})

const rareBoolean = fc.noBias(fc.nat(5)).map((value) => value === 5)

const stepArbitrary = fc.record({
  edit: editArbitrary,
  editFault: faultArbitrary,
  isCacheCleared: rareBoolean,
  isUndone: fc.boolean(),
  undoFault: faultArbitrary,
  isRestarted: rareBoolean,
  restart: restartArbitrary,
  launchFault: faultArbitrary,
})

async function runStep(simulation, step) {
  await simulation.runEdit(step.edit, step.editFault)
  let isKilled = step.editFault?.kind === "kill"
  if (step.isCacheCleared) simulation.clearCache()
  if (step.isUndone && !isKilled) {
    await simulation.runEdit({ ...step.edit, name: "undo" }, step.undoFault)
    isKilled = step.undoFault?.kind === "kill"
  }
  if (step.isRestarted || isKilled)
    await simulation.restartApp(step.restart, step.launchFault)
}

test(
  `matches the model over ${SEQUENCE_COUNT} random sequences of edits, faults and restarts`,
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: 1,
      maxLength: 20,
      size: "max",
    })

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const simulation = await createSimulation()
        for (const step of steps) await runStep(simulation, step)
        await simulation.restartApp({ damage: null }, null)
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    )
  },
  TIMEOUT_MS,
)
