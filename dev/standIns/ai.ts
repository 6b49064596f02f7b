import { Router } from 'express';
import { holdsWords } from '../../src/domain/text';
import { KEYS } from '../run/environment';
import { bearerOf, jsonOf } from './support';

interface Chat {
  model?: string;
  messages: { role: string; content: string }[];
}

/** A chat-completions server with no model behind it: it only rearranges the facts that it is given. */
export function chatCompletions(): Router {
  return Router().post('/chat/completions', (request, response) => {
    if (bearerOf(request) !== KEYS.ai)
      return response.status(401).json({ error: { message: 'Incorrect API key' } });
    const {
      model,
      messages: [system, user],
    } = jsonOf<Chat>(request);
    if (!model || !system || !user)
      return response.status(400).json({ error: { message: 'A model and messages are required' } });

    const { text, data } = JSON.parse(user.content) as { text: string; data: Record<string, string> };
    const { title, name, description, ...facts } = data;
    const content = system.content.startsWith('You improve the title')
      ? [
          text || name,
          ...[data.model, data.color, data.size, data.condition].filter(
            (word) => word && !holdsWords(text, word),
          ),
        ].join(' ')
      : [
          text || title,
          '',
          ...Object.entries(facts).map(
            ([label, value]) => `• ${label[0]!.toUpperCase()}${label.slice(1)}: ${value}`,
          ),
        ].join('\n');
    response.json({
      object: 'chat.completion',
      model,
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    });
  });
}
