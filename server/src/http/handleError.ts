import type {Language} from '@okolica/core/language';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';

import {HttpError} from './HttpError';

function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['pl', 'en']) === 'en' ? 'en' : 'pl';
}

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, {
      pl: 'Nieprawidłowe żądanie.',
      en: 'The request is not valid.',
    });
  }
  return new HttpError(500, {
    pl: 'Serwer urzędu ma chwilowy problem. Spróbuj ponownie później.',
    en: 'The municipality’s server has a temporary problem. Try again later.',
  });
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, localizedMessage} = toHttpError(error);
  if (statusCode >= 500) {
    // Only the stack: the other properties of a database error can quote a resident's input.
    request.log.error({stack: error.stack}, 'request failed');
  }
  reply
    .code(statusCode)
    .send({message: localizedMessage[getRequestLanguage(request)]});
}
