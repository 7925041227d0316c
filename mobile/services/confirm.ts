import { createStore } from '@/utils/store'

export interface Question {
  title: string
  message: string
  /** The label of the button that says yes. */
  action: string
  /** The label of the button that says no; "Cancel" unless given. */
  cancel?: string
  danger?: boolean
}

export const questionStore = createStore<(Question & { answer: (yes: boolean) => void }) | null>(null)

export const confirm = (question: Question): Promise<boolean> => new Promise((resolve) => {
  questionStore.get()?.answer(false)
  questionStore.set({
    ...question,
    answer: (yes) => {
      questionStore.set(null)
      resolve(yes)
    },
  })
})
