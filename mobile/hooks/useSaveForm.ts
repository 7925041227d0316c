import { zodResolver } from '@hookform/resolvers/zod'
import debounce from 'lodash.debounce'
import { useEffect, useRef, useState } from 'react'
import {
  type Control, type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'
import { useWrite, type WriteOptions, type WriteStatus } from '@/hooks/useWrite'
import { confirm, type Question } from '@/services/confirm'
import { onlineStore } from '@/services/connection'
import type { Failure, FailureCode } from '@/services/failure'

const VALIDATE_AFTER_MS = 500

interface SaveFormOptions<Typed extends FieldValues, Values, Result> extends WriteOptions<Values, Result> {
  /** From what is typed to what is sent. Build it from the contract's fields. */
  schema: z.ZodType<Values, Typed>
  defaults: NoInfer<Typed>
  /** A question for values that are allowed but unlikely. They are sent only after a yes, which a retry keeps. */
  askFirst?: (values: NoInfer<Values>) => Question | undefined
  /** Failures that get a wording of this form's own, under one of its fields. */
  refusals?: Partial<Record<FailureCode, (failure: Failure) => [field: Path<NoInfer<Typed>>, message: string]>>
}

export interface SaveForm<Typed extends FieldValues, Values> extends WriteStatus {
  form: UseFormReturn<Typed, unknown, Values>
  control: Control<Typed, unknown, Values>
  submit: () => void
}

/**
 * A form that saves with one write.
 * The server's field errors land under their fields, and Retry sends what is typed now.
 */
export const useSaveForm = <Typed extends FieldValues, Values, Result>(
  { schema, defaults, askFirst, refusals, ...options }: SaveFormOptions<Typed, Values, Result>,
): SaveForm<Typed, Values> => {
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
    reValidateMode: 'onSubmit',
  })

  const [changed] = useState(() => new Set<Path<Typed>>())
  const [validateSoon] = useState(() => debounce(() => {
    void form.trigger([...changed])
    changed.clear()
  }, VALIDATE_AFTER_MS))

  useEffect(() => {
    const watcher = form.watch((_, { name }) => {
      if (name) {
        changed.add(name)
        validateSoon()
      }
    })
    return () => {
      watcher.unsubscribe()
      validateSoon.cancel()
    }
  }, [changed, form, validateSoon])

  const write = useWrite<Values, Result>({
    ...options,
    onFail: (failure, values) => {
      if (options.onFail?.(failure, values) === true) {
        return true
      }
      const own = refusals?.[failure.code]?.(failure)
      const known = own ? [own] : Object.entries(failure.fields).filter(([name]) => name in defaults)
      known.forEach(([name, message], index) =>
        form.setError(name as Path<Typed>, { message }, { shouldFocus: index === 0 }))
      return known.length > 0
    },
  })

  const confirmed = useRef<string>(undefined)
  const askAndSend = async (values: Values): Promise<void> => {
    const question = askFirst?.(values)
    if (!question || question.message === confirmed.current || await confirm(question)) {
      confirmed.current = question?.message
      await write.run(values)
    }
  }

  const submit = (): void => {
    // The keyboard's return key gets here without passing a disabled button.
    if (onlineStore.get()) {
      // A check that is still waiting would wipe the server's field errors.
      validateSoon.cancel()
      void form.handleSubmit(askAndSend)()
    }
  }

  return {
    form,
    control: form.control,
    submit,
    busy: write.busy,
    failure: write.failure,
    retry: submit,
    reset: write.reset,
  }
}
